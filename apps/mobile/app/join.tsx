import { JoinEffects } from '@/components/account/JoinEffects';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/Field';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import { useJoin } from '@/hooks/useJoin';
import { useNavigate } from '@/hooks/useNavigate';

export default function JoinScreen() {
  const { asksForLink, pasted, paste, problem, error, isPending, join } = useJoin();
  const { back } = useNavigate();
  const footer = (
    <>
      <FailureNotice error={error} />
      <Button label="Use these alerts here" isBusy={isPending} onPress={join} />
      <Button kind="secondary" label="Cancel" disabled={isPending} onPress={back} />
    </>
  );
  return (
    <Screen name="join" kind="page" title="Bring your alerts" footer={footer}>
      <AppText tone="muted">
        {asksForLink
          ? 'On a device that has your alerts, open Settings and choose “Add a device”. Then paste its link here.'
          : 'This link signs this device in to an account. Go on only if you made the link yourself.'}
      </AppText>
      {asksForLink && (
        <TextField
          label="Your link"
          value={pasted}
          onChangeText={paste}
          onSubmitEditing={join}
          error={problem}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
        />
      )}
      <JoinEffects />
    </Screen>
  );
}
