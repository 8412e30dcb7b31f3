import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/spacing';
import { useNotificationReach } from '@/hooks/useNotificationReach';
import { useNotificationRemedy } from '@/hooks/useNotificationRemedy';

/** Says how drops reach this device: as a notice when the user can improve that, and else in a quiet line. */
export function ReachNotice() {
  const reach = useNotificationReach();
  const action = useNotificationRemedy(reach?.remedy);
  if (!reach) return null;
  const { level, text, advice } = reach;
  const actions = action && [action];
  const whole = [text, advice].filter(Boolean).join(' ');
  if (level === 'off')
    return <Notice glyph={BellOff} title="Notifications are off" text={whole} actions={actions} />;
  if (action) return <Notice isStatic glyph={BellRing} title={text} text={advice} actions={actions} />;
  return (
    <Row style={styles.line}>
      <Icon glyph={BellRing} small />
      <AppText variant="secondary" style={styles.words}>
        {level === 'at_once' ? text : whole}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { marginBottom: space.sm }, words: { flex: 1 } });
