import { foiLevelOf, RATING_LABELS, showFoi, TOP_RATING } from '@transom/domain/fidelity';
import { FOI_TONE } from '@/constants/theme';
import { Line, Stack } from '../Flow';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Meter } from './Meter';

/** The five FOI domains in their order. `averaged` is for a small panel of means, which have no label. */
export function DomainRatings({ partA, averaged, track }) {
  return (
    <Stack gap={averaged ? 'xs' : 'sm'} role="list" aria-label="FOI by domain">
      {partA.map(({ domain, rating }) => (
        <Stack key={domain} gap={averaged ? 'none' : 'xs'} role="listitem">
          <Line>
            <Text kind={averaged ? 'small' : 'body'} fills>
              {domain}
            </Text>
            {rating === null ? (
              <Tag tone="red" icon="alert-circle" text="Needs a rating" />
            ) : (
              !averaged && <Text kind="small">{RATING_LABELS[rating]}</Text>
            )}
            {rating !== null && (
              <Text kind={averaged ? 'smallLabel' : 'strong'}>{showFoi(rating)}</Text>
            )}
          </Line>
          <Meter
            total={TOP_RATING}
            track={track}
            parts={[{ value: rating, tone: FOI_TONE[foiLevelOf(rating)] }]}
          />
        </Stack>
      ))}
    </Stack>
  );
}
