import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  step: number;
  steps: number;
  label: string;
  title: string;
  text: string;
  onBack: () => void;
  children: ReactNode;
}

export function OnboardingStep({ step, steps, label, title, text, onBack, children }: Props) {
  const { accent } = useTheme();
  return (
    <>
      <Row gap="lg" style={styles.top}>
        {step > 0 && <IconButton glyph={ArrowLeft} label="Back" onPress={onBack} />}
        <Row role="img" aria-label={`Step ${step + 1} of ${steps}`}>
          {Array.from({ length: steps }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                index <= step && { backgroundColor: accent },
                index === step && styles.current,
              ]}
            />
          ))}
        </Row>
      </Row>
      <Column gap="md">
        <AppText variant="label" tone="accent">
          {label}
        </AppText>
        <AppText variant="tabTitle" role="heading" aria-live="polite">
          {title}
        </AppText>
        <AppText tone="muted">{text}</AppText>
      </Column>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: size.touch, marginVertical: space.sm },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.pill, backgroundColor: colors.thumb },
  current: { width: 3 * size.dot },
});
