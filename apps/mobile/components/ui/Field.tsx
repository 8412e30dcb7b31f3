import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFocusRing } from '@/hooks/useFocusRing';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

export function FieldError({ message, centered }: { message?: string; centered?: boolean }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="secondary" tone="danger" role="alert" aria-live="polite" centered={centered}>
      {message}
    </AppText>
  );
}

export function Field({ label, error, children }: { label: string; error?: string; children: ReactNode }) {
  return (
    <Column>
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError message={error} />
    </Column>
  );
}

export function TextField({
  label,
  error,
  style,
  ...props
}: TextInputProps & { label: string; error?: string }) {
  const { accent } = useTheme();
  const { ring, handlers } = useFocusRing();
  return (
    <Field label={label} error={error}>
      <TextInput
        {...handlers}
        {...props}
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={accent}
        keyboardAppearance="dark"
        style={[styles.box, styles.input, ring, Boolean(error) && styles.invalid, style]}
      />
    </Field>
  );
}

interface PickerProps {
  label: string;
  /** Empty when nothing is picked. */
  value: string;
  placeholder: string;
  glyph?: Glyph;
  error?: string;
  /** Beside the box. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** A field that opens a sheet to pick its value. */
export function PickerField({ label, value, placeholder, glyph, error, accessory, onPress }: PickerProps) {
  return (
    <Field label={label} error={error}>
      <Row>
        <Touchable
          aria-label={`${label}: ${value || placeholder}`}
          onPress={onPress}
          style={[styles.box, styles.picker, Boolean(error) && styles.invalid]}
        >
          {glyph && <Icon glyph={glyph} small />}
          <AppText
            variant={value ? 'cardTitle' : 'body'}
            tone={value ? 'text' : 'muted'}
            style={styles.value}
          >
            {value || placeholder}
          </AppText>
          <Icon glyph={ChevronDown} small />
        </Touchable>
        {accessory}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.field,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  input: { ...typography.body, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
  picker: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
  invalid: { borderColor: colors.danger },
});
