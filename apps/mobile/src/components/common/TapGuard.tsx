import { Column } from '@rootling/ui';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Absorbs touches briefly after `step` changes, so the second tap of a double tap cannot press the next step's button. */
export function TapGuard({ step, children }: { step: string | number; children: ReactNode }): ReactElement {
  const [settledStep, setSettledStep] = useState<string | number>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return (
    <Column gap="sm">
      {children}
      {settledStep !== step && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Column>
  );
}
