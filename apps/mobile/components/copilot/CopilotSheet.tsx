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
import { BLANK_ENTRY, useCopilot, type CopilotEntry } from '@/hooks/useCopilot';
import { useCopilotConfirm } from '@/hooks/useCopilotConfirm';
import { useOnDemand } from '@/hooks/useOnDemand';
import { countEvent } from '@/lib/analytics';
import { sentenceParser } from '@/lib/copilot/sentenceParser';
import { useIsOnline } from '@/lib/stores/device';
import { FieldChips } from './FieldChips';

interface Props {
  entry: CopilotEntry;
  onChange: (entry: CopilotEntry) => void;
  onClose: () => void;
}

const EXAMPLES = [
  'Dublin to Lisbon next month under €90',
  'NYC to Tokyo in May, max $900',
  'Direct Paris to Rome next weekend',
];

export function CopilotSheet({ entry, onChange, onClose }: Props) {
  const { code: parser, ...download } = useOnDemand('copilot', sentenceParser.load);
  const { form, fields, today, chips, isTooLong, needsOrigin, unknownPlaces, type, edit } = useCopilot(
    parser,
    entry,
    onChange,
  );
  const { confirm, isBusy, error } = useCopilotConfirm({ onSaved: discard, onLeave: onClose });
  const isOnline = useIsOnline();
  const isBlank = entry.sentence.trim() === '';
  const isRead = parser !== undefined && !isBlank && !isTooLong;
  const nextStep = needsOrigin
    ? 'Pick where you fly from to go on.'
    : fields
      ? 'Confirm saves this alert. The budget is per person.'
      : 'Confirm opens the form, to finish the rest.';
  useEffect(() => countEvent('screen_view', 'copilot'), []);

  function discard() {
    onChange(BLANK_ENTRY);
    onClose();
  }

  return (
    <Sheet title="Copilot" onClose={onClose}>
      <Row>
        <Icon glyph={Lock} small />
        <AppText variant="secondary" style={styles.fill}>
          As you type, nothing leaves your phone.
        </AppText>
      </Row>
      <TextField
        label="Your trip, in one sentence"
        placeholder="Where, when and how much"
        value={entry.sentence}
        onChangeText={type}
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
      {isBlank && (
        <Section title="Try one">
          <Row wrap>
            {EXAMPLES.map((example) => (
              <Chip key={example} label={example} onPress={() => type(example)} />
            ))}
          </Row>
        </Section>
      )}
      {unknownPlaces.length > 0 && (
        <Notice
          title="Couldn't find that place"
          text={`Check the spelling of “${unknownPlaces.join('” and “')}”, or pick an airport below.`}
        />
      )}
      {isRead && <FieldChips chips={chips} form={form} today={today} onChange={edit} />}
      <OfflineNotice text="Saving needs a connection. Your sentence is kept." />
      <FailureNotice error={error} />
      <Column>
        {isRead && <AppText variant="secondary">{nextStep}</AppText>}
        <Row>
          <Button kind="secondary" label="Discard" disabled={isBusy} onPress={discard} style={styles.fill} />
          <Button
            label="Confirm"
            isBusy={isBusy}
            disabled={!isRead || needsOrigin || (fields !== undefined && !isOnline)}
            onPress={() => confirm(form, fields)}
            style={styles.fill}
          />
        </Row>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sentence: { minHeight: size.field + space.xxl, textAlignVertical: 'top' },
});
