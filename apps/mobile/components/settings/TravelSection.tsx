import { airportLabel } from '@fpt/core/itineraries';
import Coins from 'lucide-react-native/icons/coins';
import House from 'lucide-react-native/icons/house';
import { AirportPicker } from '@/components/trip/AirportPicker';
import { CurrencySheet } from '@/components/trip/CurrencyField';
import { RowsCard, Section } from '@/components/ui/Card';
import { changePreferences } from '@/lib/preferences';
import { usePreferences } from '@/lib/stores/account';
import { SheetRow } from './SheetRow';

export function TravelSection() {
  const { home_airport_code: home, currency } = usePreferences();
  return (
    <Section title="Travel">
      <RowsCard>
        <SheetRow
          glyph={House}
          title="Home airport"
          detail={home ? airportLabel(home) : 'Not set'}
          sheet={(close) => (
            <AirportPicker
              title="Home airport"
              isSingleAirport
              onPick={([code]) => changePreferences({ home_airport_code: code ?? null })}
              onClose={close}
            />
          )}
        />
        <SheetRow
          glyph={Coins}
          title="Currency"
          detail="Saved alerts keep their own"
          value={currency}
          sheet={(close) => (
            <CurrencySheet
              currency={currency}
              onChange={(picked) => changePreferences({ currency: picked })}
              onClose={close}
            />
          )}
        />
      </RowsCard>
    </Section>
  );
}
