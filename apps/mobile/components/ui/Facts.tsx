import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Flex';
import type { TextVariant } from '@/constants/typography';

/** Short facts with dots between them. Short of room, a fact moves down whole. */
export function Facts({ facts, variant = 'secondary' }: { facts: string[]; variant?: TextVariant }) {
  return (
    <Row wrap style={styles.line}>
      {facts.map((fact, index) => (
        <AppText key={fact} variant={variant} style={styles.fact}>
          {index < facts.length - 1 ? `${fact} ·\u00a0` : fact}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { columnGap: 0, rowGap: 2 }, fact: { maxWidth: '100%' } });
