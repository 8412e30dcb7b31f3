import { withNearby } from '@fpt/core/airports';
import { NEARBY_KM } from '@fpt/core/trips';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import { Slider } from '@/components/ui/Slider';
import { Toggle } from '@/components/ui/Toggle';
import { AirportField } from './AirportField';
import { MoreAirports } from './MoreAirports';
import type { TripFieldsProps } from './props';

const STARTING_RADIUS_KM = 100;
const NEARBY_CODES_NAMED = 6;
const SIDES = {
  origin: { label: 'From', spoken: 'origin', glyph: PlaneTakeoff },
  dest: { label: 'To', spoken: 'destination', glyph: PlaneLanding },
};

function describeRadius(codes: string[], km: number): string {
  if (codes.length === 0) return `Within ${km} km`;
  const nearby = withNearby(codes, km).slice(codes.length);
  const more = nearby.length > NEARBY_CODES_NAMED ? ` and ${nearby.length - NEARBY_CODES_NAMED} more` : '';
  return `Within ${km} km: ${nearby.slice(0, NEARBY_CODES_NAMED).join(', ') || 'no other airport'}${more}`;
}

function Side({ side, trip, errors, onChange }: TripFieldsProps & { side: keyof typeof SIDES }) {
  const { label, spoken, glyph } = SIDES[side];
  const codesField = `${side}_codes` as const;
  const radiusField = `${side}_nearby_km` as const;
  const km = trip[radiusField];
  const codes = trip[codesField];
  const setCodes = (picked: string[]) => onChange({ [codesField]: picked });
  const setRadius = (radius: number | null) => onChange({ [radiusField]: radius });
  return (
    <Column gap="xs">
      <AirportField
        label={label}
        glyph={glyph}
        codes={codes}
        error={errors[codesField]}
        onChange={setCodes}
        accessory={codes.length > 0 && <MoreAirports side={spoken} codes={codes} onChange={setCodes} />}
      />
      <Toggle
        label="Include nearby airports"
        spokenLabel={`Include nearby airports at the ${spoken}`}
        isOn={km !== null}
        onChange={(isOn) => setRadius(isOn ? STARTING_RADIUS_KM : null)}
      />
      {km !== null && (
        <>
          <AppText variant="secondary">{describeRadius(codes, km)}</AppText>
          <Slider
            label={`Radius at the ${spoken}`}
            valueText={`${km} km`}
            value={km}
            {...NEARBY_KM}
            step={5}
            onChange={setRadius}
          />
          <FieldError message={errors[radiusField]} />
        </>
      )}
    </Column>
  );
}

export function RouteFields(props: TripFieldsProps) {
  return (
    <Column>
      <Side side="origin" {...props} />
      <Side side="dest" {...props} />
    </Column>
  );
}
