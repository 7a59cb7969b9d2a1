import { type ReactNode, use } from 'react';

import { Sheet, type SheetProps } from '../../components/Sheet';
import { OfflineBanner } from './OfflineBanner';
import { QueryReportsContext, ReportQueryContext } from './screenQueries';

/** A Sheet that shows server data. It shares the offline banner of the Screen that it covers. */
export function QuerySheet<Row>({ children, ...sheetProps }: SheetProps<Row>): ReactNode {
  const reports = use(QueryReportsContext);
  // A Screen's contexts do not pass through the sheet's portal.
  const reportQuery = use(ReportQueryContext);
  return (
    <Sheet {...sheetProps}>
      <OfflineBanner reports={reports} />
      <ReportQueryContext value={reportQuery}>{children}</ReportQueryContext>
    </Sheet>
  );
}
