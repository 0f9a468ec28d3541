import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { useStationNameLookup } from '../../../hooks/stations';
import type { Building } from '../../../services/buildings';
import type { WaterPoint } from '../../../services/waterPoints';
import { formatCoordinates, getCoordinates } from '../../../utils/coordinates';
import { NoteRow, type Note } from './NoteRow';

/** `rows`, then the record's station and coordinates. Rows without text are left out. */
export function DetailsSection({
  record,
  rows,
}: {
  record: Building | WaterPoint;
  rows: Note[];
}): ReactNode {
  const { t } = useTranslation();
  const getStationName = useStationNameLookup();
  const coordinates = getCoordinates(record);
  const allRows: Note[] = [
    ...rows,
    {
      icon: 'fire-station',
      label: t('common.station'),
      text: getStationName(record.stationId ?? ''),
    },
    {
      icon: 'crosshairs-gps',
      label: t('prevention.fields.coordinates'),
      text: coordinates ? formatCoordinates(coordinates) : '',
    },
  ];
  const filledRows = allRows.filter(row => row.text !== '');
  if (filledRows.length === 0) return null;
  return (
    <Section title={t('prevention.sections.details')}>
      <CardList>
        {filledRows.map(row => (
          <NoteRow key={row.label} {...row} />
        ))}
      </CardList>
    </Section>
  );
}
