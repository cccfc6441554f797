import { Stack } from '../../components/design-system';
import {
  QueryFallback,
  Spinner,
  type QueryResult,
} from '../../components/feedback';
import { ScreenLayout } from '../../components/layout';
import type { ProfileResponse } from '../../store/api';

/** Shown when the phone has a token but no saved profile, such as after a reinstall on iOS. */
export function LaunchScreen({
  profileQuery,
}: {
  profileQuery: QueryResult<ProfileResponse>;
}) {
  return (
    <ScreenLayout leftButton="none" testID="launch-screen">
      <QueryFallback
        query={profileQuery}
        skeleton={
          <Stack flex={1} align="center" justify="center">
            <Spinner />
          </Stack>
        }
      />
    </ScreenLayout>
  );
}
