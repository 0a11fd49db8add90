export const SAMPLES_PATH = '/samples';

export interface SampleReceiptInfo {
  name: string;
  title: string;
  mime: string;
}

async function fetchSamplesPath(path: string): Promise<Response> {
  const response = await fetch(`${SAMPLES_PATH}/${path}`);
  if (!response.ok) {
    throw new Error(`${response.url} returned status ${response.status}`);
  }
  return response;
}

export async function fetchSampleList(): Promise<SampleReceiptInfo[]> {
  return (await fetchSamplesPath('')).json();
}

export async function fetchSampleFile(name: string): Promise<File> {
  const blob = await (await fetchSamplesPath(encodeURIComponent(name))).blob();
  return new File([blob], name, { type: blob.type });
}
