import type { ReactNode } from 'react';
import type { PanelSectionProps } from '../PanelSectionProps';
import { PanelSelect } from '../PanelSelect';
import type { BiometricMethod } from '../../../src/core/device/DevicePlatform';
import { BIOMETRIC_METHOD_LABELS } from '../../phone/createPreviewBiometrics';

const METHOD_OPTIONS = Object.entries(BIOMETRIC_METHOD_LABELS) as [BiometricMethod, string][];

export function BiometricsSection({ preview: { biometrics } }: PanelSectionProps): ReactNode {
  return (
    <>
      <PanelSelect label="Method" value$={biometrics.method$} options={METHOD_OPTIONS} />
      <PanelSelect
        label="Result"
        value$={biometrics.result$}
        options={[
          ['succeeded', 'Succeeds'],
          ['failed', 'Fails'],
          ['cancelled', 'Is cancelled'],
        ]}
      />
    </>
  );
}
