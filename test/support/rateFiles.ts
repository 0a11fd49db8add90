// Small files in the formats of the two banks.

type ValuesByCurrency = Record<string, string>;

export function formatEcbXml(valuesByDay: Record<string, ValuesByCurrency>): string {
  const dayCubes = Object.entries(valuesByDay).map(([day, values]) => {
    const rateCubes = Object.entries(values).map(
      ([currency, value]) => `<Cube currency="${currency}" rate="${value}"/>`,
    );
    return `<Cube time="${day}">${rateCubes.join('')}</Cube>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
  <gesmes:subject>Reference rates</gesmes:subject>
  <Cube>${dayCubes.join('')}</Cube>
</gesmes:Envelope>`;
}

export function formatBancaDItaliaCsv(
  day: string,
  rows: [currency: string, value: string][],
): string {
  return [
    'Country,Currency,ISO Code,UIC Code,Rate,Rate convention,Reference date (CET)',
    ...rows.map(
      ([currency, value]) =>
        `"COUNTRY, THE",Name,${currency},001,${value},Foreign currency amount for 1 Euro.,${day}`,
    ),
    '',
    '# A trailing notice, with a comma.',
  ].join('\n');
}
