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

/** Above the alerts only when notifications are off, or when a tap would improve how drops reach this device. */
export function ReachNotice() {
  const reach = useNotificationReach();
  const action = useNotificationRemedy(reach?.remedy);
  if (!reach) return null;
  const { level, text, advice } = reach;
  const actions = action && [action];
  const whole = [text, advice].filter(Boolean).join(' ');
  if (level === 'off')
    return <Notice glyph={BellOff} title="Notifications are off" text={whole} actions={actions} />;
  return action && <Notice isStatic glyph={BellRing} title={text} text={advice} actions={actions} />;
}

/** Otherwise it is said quietly, under them. */
export function ReachLine() {
  const reach = useNotificationReach();
  if (!reach || reach.level === 'off' || reach.remedy) return null;
  const { level, text, advice } = reach;
  return (
    <Row style={styles.line}>
      <Icon glyph={BellRing} small />
      <AppText variant="secondary" style={styles.words}>
        {level === 'at_once' ? text : [text, advice].filter(Boolean).join(' ')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { marginTop: space.sm }, words: { flex: 1 } });
