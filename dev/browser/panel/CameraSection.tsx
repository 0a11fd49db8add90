import { useEffect, useState } from 'react';
import { fetchSampleList, type SampleReceiptInfo } from '../sampleReceiptClient';
import { Section } from './controls';
import type { PanelPhone } from './phones';

/** Selects what the camera and the PDF picker of every phone return. */
export function CameraSection({ phones }: { phones: PanelPhone[] }) {
  const [samples, setSamples] = useState<SampleReceiptInfo[]>([]);

  useEffect(() => {
    fetchSampleList().then(setSamples, console.warn);
  }, []);

  function selectSample(sampleReceiptName: string | null): void {
    phones.forEach(phone => phone.updateSettings({ sampleReceiptName }));
  }

  return (
    <Section title="Camera and PDF picker">
      <div className="row">
        <select
          aria-label="Receipt to scan"
          value={phones[0]?.state.settings.sampleReceiptName ?? ''}
          onChange={event => selectSample(event.target.value || null)}
        >
          <option value="">Choose a file each time</option>
          <optgroup label="Sample receipts">
            {samples.map(({ name, title }) => (
              <option key={name} value={name}>
                {title}
              </option>
            ))}
          </optgroup>
        </select>
      </div>
    </Section>
  );
}
