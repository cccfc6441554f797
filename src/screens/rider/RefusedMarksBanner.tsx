import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  refusedMarksDismissed,
  selectRefusedMarks,
} from '../../store/markQueue';
import { formatBookingNumber } from '../../utils/bookings';
import { joinNames } from '../../utils/text';

/** Names the marks that the server refused. Renders nothing if there are none. */
export function RefusedMarksBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const marks = useAppSelector(selectRefusedMarks);

  if (marks.length === 0) {
    return null;
  }
  const bookingNumbers = new Set(marks.map(mark => mark.bookingNumber));
  const reason = t('rider.refusedMarks.reason', {
    bookingNumbers: joinNames([...bookingNumbers].map(formatBookingNumber)),
  });
  const markLines = marks.map(({ item, outcome }) =>
    t('rider.refusedMarks.mark', {
      name: item.name,
      size: item.size_code,
      outcome: t(`orders.outcome.${outcome}`),
    }),
  );

  return (
    <Banner
      title={t('rider.refusedMarks.title', { count: marks.length })}
      message={[reason, ...markLines].join('\n')}
      action={{
        label: t('rider.refusedMarks.dismiss'),
        onPress: () => dispatch(refusedMarksDismissed()),
      }}
      testID="rider-refused-marks"
    />
  );
}
