import { RecommendationCard } from '@/components/behavior/RecommendationCard';
import { Card } from '@/components/Card';
import { ChildRow } from '@/components/ChildRow';
import { Page } from '@/components/pages/Page';
import { Blank } from '@/components/states/Blank';
import { Loaded } from '@/components/states/Loaded';
import { ROUTES } from '@/config/routes';
import { useRead } from '@/hooks/useRead';

export function RecommendationScreen({ route }) {
  const read = useRead(ROUTES.recommendations.one(route.params.id));
  return (
    <Page tint="purple" title="Recommendation" subtitle={read.data?.studentName}>
      <Loaded read={read}>
        {({ state, studentId, studentName }) =>
          state === 'shared' ? (
            <>
              <Card>
                <ChildRow
                  child={{ id: studentId, displayName: studentName }}
                  note="Open the child’s profile"
                />
              </Card>
              <RecommendationCard recommendation={read.data} />
            </>
          ) : (
            <Blank
              icon="eye-off"
              title="Not shared yet"
              text="A recommendation appears here once its coach shares it."
            />
          )
        }
      </Loaded>
    </Page>
  );
}
