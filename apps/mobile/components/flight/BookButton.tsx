import type { ComponentProps } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';

export function PriceCaveat() {
  return (
    <AppText variant="secondary" centered>
      Prices may change at the seller.
    </AppText>
  );
}

/** Goes last in the footer, so that nothing that comes or goes can move it. */
export function BookButton(props: ComponentProps<typeof Button> & { caption: string }) {
  return (
    <>
      <Button {...props} />
      <PriceCaveat />
    </>
  );
}
