import { Fragment } from 'react';
import { useLayout } from '@/hooks/useLayout';
import { Button } from '../Button';
import { Grid } from '../Flow';
import { Loaded } from './Loaded';

/** A paged list inside a page that scrolls already. */
export function PagedCards({ read, empty, renderItem }) {
  const { cardColumns } = useLayout();
  return (
    <Loaded read={read}>
      {(items) =>
        items.length === 0 ? (
          empty
        ) : (
          <>
            <Grid columns={cardColumns}>
              {items.map((item) => (
                <Fragment key={item.id}>{renderItem(item)}</Fragment>
              ))}
            </Grid>
            {read.readMore && (
              <Button
                kind="outline"
                title="Show more"
                busy={read.readingMore}
                onPress={read.readMore}
              />
            )}
          </>
        )
      }
    </Loaded>
  );
}
