import { CURRENCIES, CURRENCY_CODES, type Currency } from '@fpt/core/money';
import Check from 'lucide-react-native/icons/check';
import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PickerField } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/spacing';

interface Props {
  currency: Currency;
  onChange: (currency: Currency) => void;
}

export function CurrencySheet({ currency, onChange, onClose }: Props & { onClose: () => void }) {
  return (
    <Sheet title="Currency" onClose={onClose}>
      <View style={styles.list}>
        {CURRENCY_CODES.map((code) => (
          <ListRow
            key={code}
            title={CURRENCIES[code].name}
            value={code}
            trailing={code === currency ? <Icon glyph={Check} tone="accent" /> : null}
            onPress={() => {
              onChange(code);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function CurrencyField(props: Props) {
  const [isPicking, setIsPicking] = useState(false);
  const value = `${CURRENCIES[props.currency].name} (${props.currency})`;
  return (
    <>
      <PickerField
        label="Currency"
        value={value}
        placeholder=""
        glyph={Coins}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <CurrencySheet {...props} onClose={() => setIsPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -space.lg } });
