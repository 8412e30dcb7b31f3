import { airportLabel } from '@fpt/core/itineraries';
import { MAX_PICKED_AIRPORTS } from '@fpt/core/trips';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/spacing';
import { AirportPicker } from './AirportPicker';

interface Props {
  /** "origin" or "destination" */
  side: string;
  codes: string[];
  onChange: (codes: string[]) => void;
}

/** Adds a second airport to a side. With several it opens their list, to add and remove. */
export function MoreAirports({ side, codes, onChange }: Props) {
  const [isListing, setIsListing] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const closeList = () => setIsListing(false);
  const picker = isAdding && (
    <AirportPicker
      title="Add an airport"
      onPick={(added) => onChange([...new Set([...codes, ...added])])}
      onClose={() => setIsAdding(false)}
    />
  );
  const excess = codes.length - MAX_PICKED_AIRPORTS;

  return (
    <>
      {codes.length > 1 ? (
        <IconButton
          glyph={ListPlus}
          label={`Add or remove ${side} airports`}
          onPress={() => setIsListing(true)}
        />
      ) : (
        <IconButton glyph={Plus} label={`Add another ${side} airport`} onPress={() => setIsAdding(true)} />
      )}
      {isListing ? (
        <Sheet title={`Airports at the ${side}`} onClose={closeList}>
          <View style={styles.list}>
            {codes.map((code) => (
              <ListRow
                key={code}
                title={airportLabel(code)}
                trailing={
                  <IconButton
                    glyph={X}
                    label={`Remove ${airportLabel(code)}`}
                    disabled={codes.length === 1}
                    onPress={() => onChange(codes.filter((other) => other !== code))}
                  />
                }
              />
            ))}
          </View>
          <FieldError
            message={
              excess > 0 ? `A side takes ${MAX_PICKED_AIRPORTS} airports. Remove ${excess}.` : undefined
            }
          />
          <Button
            kind="secondary"
            glyph={Plus}
            label="Add an airport"
            disabled={excess >= 0}
            onPress={() => setIsAdding(true)}
          />
          <Button kind="secondary" label="Done" onPress={closeList} />
          {/* Inside the list's sheet, since iOS shows a second modal only as a child of the first. */}
          {picker}
        </Sheet>
      ) : (
        picker
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -space.lg } });
