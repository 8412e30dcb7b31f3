import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { DownloadStatus } from '@/components/onDemand/DownloadStatus';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { Sheet } from '@/components/ui/Sheet';
import { size, space } from '@/constants/spacing';
import { useCopilot } from '@/hooks/useCopilot';
import type { CopilotConfirmation } from '@/hooks/useCopilotConfirm';
import { useOnDemand } from '@/hooks/useOnDemand';
import { countEvent } from '@/lib/analytics';
import { quoted } from '@/lib/copilot/chips';
import { discardEntry, typeSentence } from '@/lib/copilot/entry';
import { sentenceParser } from '@/lib/copilot/sentenceParser';
import { useIsOnline } from '@/lib/stores/device';
import { FieldChips } from './FieldChips';

interface Props {
  confirmation: CopilotConfirmation;
  onClose: () => void;
}

const EXAMPLES = [
  'Dublin to Lisbon next month under €90',
  'NYC to Tokyo in May for a week, max $900',
  'Direct Paris to Rome, any weekend in June',
];

export function CopilotSheet({ confirmation: { confirm, isBusy, error }, onClose }: Props) {
  const { code: parser, ...download } = useOnDemand('copilot', sentenceParser.load);
  const { sentence, isTooLong, view, outcome } = useCopilot(parser);
  const isOnline = useIsOnline();
  const savesAtOnce = outcome?.fields !== undefined;
  useEffect(() => countEvent('screen_view', 'copilot'), []);

  function discard() {
    discardEntry();
    onClose();
  }

  const footer = (
    <Column>
      <FailureNotice error={error} />
      {outcome && (
        <AppText variant="secondary">
          {savesAtOnce ? 'Confirm saves this alert.' : 'Confirm opens the form, to check and finish it.'}
        </AppText>
      )}
      <Row>
        <Button kind="secondary" label="Discard" disabled={isBusy} onPress={discard} style={styles.half} />
        <Button
          label="Confirm"
          isBusy={isBusy}
          disabled={!outcome || (savesAtOnce && !isOnline)}
          onPress={() => outcome && confirm(outcome)}
          style={styles.half}
        />
      </Row>
    </Column>
  );

  return (
    <Sheet title="Copilot" onClose={onClose} footer={footer}>
      <Row>
        <Icon glyph={Lock} small />
        <AppText variant="secondary" style={styles.fill}>
          As you type, nothing leaves your phone.
        </AppText>
      </Row>
      <TextField
        label="Your trip, in one sentence"
        placeholder="Where, when and how much"
        value={sentence}
        onChangeText={typeSentence}
        error={isTooLong ? 'That is too long. Use 500 characters or fewer.' : undefined}
        readOnly={isBusy}
        autoFocus
        multiline
        // A browser's spelling check may send the text to its maker.
        spellCheck={false}
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.sentence}
      />
      {download.hasFailed && <DownloadStatus name="Copilot" {...download} />}
      {sentence.trim() === '' && (
        <Section title="Try one">
          <Row wrap>
            {EXAMPLES.map((example) => (
              <Chip key={example} label={example} onPress={() => typeSentence(example)} />
            ))}
          </Row>
        </Section>
      )}
      {view && view.unknownPlaces.length > 0 && (
        <Notice
          title="Couldn't find that place"
          text={`Pick an airport for ${quoted(view.unknownPlaces)} below.`}
        />
      )}
      {view && view.unread.length > 0 && (
        <Notice title="Not understood" text={`${quoted(view.unread)}. Reword it, or finish in the form.`} />
      )}
      {view && <FieldChips view={view} />}
      <OfflineNotice text="Saving needs a connection. Your sentence is kept." />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  half: { flex: 1, paddingHorizontal: space.xs },
  sentence: { minHeight: size.field + space.xxl, textAlignVertical: 'top' },
});
