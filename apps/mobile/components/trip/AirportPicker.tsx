import { prepareSearch, searchPlaces, type Place } from '@fpt/core/airports';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { LazyAirportMap } from '@/components/map/LazyAirportMap';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextField } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { countEvent } from '@/lib/analytics';

interface Props {
  title: string;
  /** Leaves out "London, all airports". */
  isSingleAirport?: boolean;
  onPick: (codes: string[]) => void;
  onClose: () => void;
}

export function AirportPicker({ title, isSingleAirport, onPick, onClose }: Props) {
  const [query, setQuery] = useState('');
  const [isOnMap, setIsOnMap] = useState(false);
  const places = useMemo(
    () => searchPlaces(query).filter(({ codes }) => !isSingleAirport || codes.length === 1),
    [query, isSingleAirport],
  );
  useEffect(() => countEvent('screen_view', 'airport_picker'), []);
  useEffect(prepareSearch, []);

  function pick({ codes }: Pick<Place, 'codes'>) {
    onPick(codes);
    onClose();
  }

  if (isOnMap) {
    return (
      <Sheet title={title} onClose={onClose} isTall>
        <LazyAirportMap onPick={(code) => pick({ codes: [code] })} />
        <Button kind="secondary" glyph={Search} label="Search by name" onPress={() => setIsOnMap(false)} />
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isTall>
      <TextField
        label="City, airport or code"
        placeholder="Barcelona, Heathrow, NYC"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => places[0] && pick(places[0])}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
      />
      <FlatList
        data={places}
        keyExtractor={({ codes }) => codes.join()}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
        ListHeaderComponent={
          <ListRow glyph={Globe} title="Map" detail="Pick on the globe" onPress={() => setIsOnMap(true)} />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            detail={item.detail}
            leading={<CodeTile code={item.tag} />}
            trailing={null}
            onPress={() => pick(item)}
          />
        )}
        ListEmptyComponent={
          query.trim() ? (
            <EmptyState
              glyph={SearchX}
              title="No airport found"
              text="Try the nearest big city, or the country."
            />
          ) : undefined
        }
      />
    </Sheet>
  );
}

function CodeTile({ code }: { code: string }) {
  return (
    <View style={styles.tile}>
      <AppText variant="rowPrice">{code.slice(0, 3)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.lg },
  tile: {
    minWidth: size.addButton,
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.raised,
    alignItems: 'center',
  },
});
