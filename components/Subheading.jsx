import { Line } from './Flow';
import { Tag } from './Tag';
import { Text } from './Text';

export function Subheading({ title, count, tone }) {
  return (
    <Line spread>
      <Text kind="strong" heading={3}>
        {title}
      </Text>
      {count !== undefined && <Tag tone={tone} text={count} />}
    </Line>
  );
}
