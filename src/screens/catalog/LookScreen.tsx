import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import {
  DividedList,
  Divider,
  Stack,
  Text,
} from '../../components/design-system';
import {
  EmptyState,
  OfflineBanner,
  QueryFallback,
} from '../../components/feedback';
import { ActionBar, ScreenLayout } from '../../components/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useGetLookQuery,
  useListChildrenQuery,
  type LookResponse,
} from '../../store/api';
import type { ScreenProps } from '../../types/navigation';
import { isUnavailableError } from '../../utils/errors';
import { getFirstName } from '../../utils/text';
import { AddLookButton } from './BagControls';
import { LookCarousel } from './LookCarousel';
import { convertToBagItem } from './lookItems';
import { LookPieceRow, LookPieceRowSkeleton } from './LookPieceRow';
import { LookScrollView } from './LookScrollView';
import { LookSummary } from './LookSummary';
import { MissingShoeSizeSheet } from './MissingShoeSizeSheet';

export function LookScreen({ navigation, route }: ScreenProps<'Look'>) {
  const { lookId, childId, image } = route.params;
  const { t } = useTranslation();
  const lookQuery = useGetLookQuery({ lookId, child: childId });
  const children = useListChildrenQuery().data?.items;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const child = children?.find(({ id }) => id === childId);
  const look = lookQuery.currentData;
  const title = look?.title ?? route.params.title;
  const availableItems =
    look?.pieces.flatMap(
      piece => convertToBagItem(look, piece, childId) ?? [],
    ) ?? [];

  if (isUnavailableError(lookQuery.error)) {
    return (
      <ScreenLayout title={title} testID="look-screen">
        <EmptyState
          image={images.emptyLooks}
          title={t('catalog.look.unavailable.title')}
          message={t('catalog.look.unavailable.message')}
          action={{
            label: t('catalog.look.unavailable.action'),
            onPress: navigation.goBack,
          }}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      header={null}
      footer={
        <ActionBar>
          <AddLookButton items={availableItems} />
        </ActionBar>
      }
      testID="look-screen"
    >
      <LookScrollView
        title={title}
        caption={
          child &&
          t('catalog.forChild', {
            name: getFirstName(child.name),
            size: child.size_code,
          })
        }
      >
        <LookCarousel title={title} cardImage={image} images={look?.images} />
        <Stack paddingHorizontal="gutter">
          <LookSummary title={title} look={look} childName={child?.name} />
          {look ? (
            <LookPieces
              look={look}
              childId={childId}
              onAddShoeSize={() => setIsSheetVisible(true)}
            />
          ) : (
            <QueryFallback
              isInline
              query={lookQuery}
              skeleton={<LookPieceRowSkeleton />}
              errorTitle={t('catalog.look.loadFailed')}
              offlineMessage={t('catalog.look.offlineMessage')}
            />
          )}
        </Stack>
      </LookScrollView>
      {child && (
        <MissingShoeSizeSheet
          child={child}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </ScreenLayout>
  );
}

interface LookPiecesProps {
  look: LookResponse;
  childId: string;
  onAddShoeSize: () => void;
}

function LookPieces(props: LookPiecesProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline && <Divider />}
      <OfflineBanner detail={t('bag.offlineDetail')} />
      <DividedList>
        {props.look.pieces.map(piece => (
          <LookPieceRow key={piece.name} {...props} piece={piece} />
        ))}
      </DividedList>
      <Text variant="small" color="textSecondary" align="center">
        {t('catalog.look.footnote')}
      </Text>
    </>
  );
}
