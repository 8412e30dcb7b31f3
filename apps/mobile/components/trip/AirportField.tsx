import { placeName, placeTag } from '@fpt/core/airports';
import { airportLabel } from '@fpt/core/itineraries';
import { useState, type ReactNode } from 'react';
import { PickerField } from '@/components/ui/Field';
import type { Glyph } from '@/components/ui/Icon';
import { AirportPicker } from './AirportPicker';

interface Props {
  label: string;
  codes: string[];
  glyph: Glyph;
  error?: string;
  isSingleAirport?: boolean;
  /** Beside the field. */
  accessory?: ReactNode;
  onChange: (codes: string[]) => void;
}

const CODES_NAMED = 4;

/** "London Heathrow (LHR)", "London (LON), 6 airports" or "London +1 (LHR, MAN)" */
function describePlace(codes: string[]): string {
  if (codes.length <= 1) return codes[0] ? airportLabel(codes[0]) : '';
  const name = placeName(codes);
  const tag = placeTag(codes);
  const isWholeCity = !tag.includes('+');
  if (isWholeCity) return `${name} (${tag}), ${codes.length} airports`;
  return codes.length <= CODES_NAMED ? `${name} (${codes.join(', ')})` : `${name}, ${codes.length} airports`;
}

export function AirportField({ label, codes, glyph, error, isSingleAirport, accessory, onChange }: Props) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={describePlace(codes)}
        placeholder="Pick an airport"
        glyph={glyph}
        error={error}
        accessory={accessory}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <AirportPicker
          title={label}
          isSingleAirport={isSingleAirport}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
