import type { Trip } from '@fpt/core/trips';
import type { FormErrors } from '@/lib/trips/form';

export interface TripEditorProps {
  trip: Trip;
  onChange: (change: Partial<Trip>) => void;
}

export interface TripFieldsProps extends TripEditorProps {
  errors: FormErrors;
}

export interface TripSheetProps extends TripEditorProps {
  onClose: () => void;
}
