import { useEffect, useState } from 'react';
import { fetchSampleList, type SampleReceiptInfo } from '../sampleReceiptClient';
import { Section, SettingSwitch } from './controls';
import type { PanelPhone } from './phones';

export function CameraSection({ phone }: { phone: PanelPhone }) {
  const [samples, setSamples] = useState<SampleReceiptInfo[]>([]);

  useEffect(() => {
    fetchSampleList().then(setSamples, console.warn);
  }, []);

  return (
    <Section title="Camera and PDF picker">
      <label className="row">
        <span>Receipt</span>
        <select
          value={phone.state.settings.sampleReceiptName ?? ''}
          onChange={event =>
            phone.updateSettings({ sampleReceiptName: event.target.value || null })
          }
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
      </label>
      <SettingSwitch phone={phone} setting="isCameraDenied" label="Camera permission refused" />
    </Section>
  );
}
