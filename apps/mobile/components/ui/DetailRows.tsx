import { StyleSheet } from 'react-native';
import { space } from '@/constants/spacing';
import { AppText } from './AppText';
import { RowsCard } from './Card';
import { Row } from './Flex';

/** A null value reads "Not stated". */
export type Detail = [label: string, value: string | null];

export function DetailRows({ details }: { details: Detail[] }) {
  return (
    <RowsCard>
      {details.map(([label, value]) => (
        <Row key={label} spread wrap style={styles.row}>
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="row" tone={value === null ? 'muted' : 'text'} style={styles.value}>
            {value ?? 'Not stated'}
          </AppText>
        </Row>
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  value: { flexShrink: 1 },
});
