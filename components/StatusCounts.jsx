import { sum } from '@transom/domain/figures';
import { ASSESSMENT_STATUS } from '@/constants/labels';
import { Meter } from './charts/Meter';
import { Tile, Tiles } from './Tile';

const STATUSES = Object.entries(ASSESSMENT_STATUS);

/** How many children stand where in a period. Each count opens its names. */
export function StatusCounts({ counts, onOpen }) {
  const assessed = STATUSES.filter(([status]) => status !== 'notAssessed');
  return (
    <>
      <Meter
        total={sum(Object.values(counts))}
        parts={assessed.map(([status, { tone }]) => ({ value: counts[status], tone }))}
      />
      <Tiles>
        {STATUSES.map(([status, { label, tone }]) => (
          <Tile
            key={status}
            figure={counts[status]}
            caption={label}
            tone={counts[status] ? tone : 'plain'}
            onPress={() => onOpen(status)}
          />
        ))}
      </Tiles>
    </>
  );
}
