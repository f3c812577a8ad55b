import { listUploadKinds } from '@campus/core/features/uploads/contract';
import type { ReactNode } from 'react';
import { Route, Routes } from 'react-router-dom';
import { useApiQuery } from '../../data/use-api';
import { QueryView } from '../../ui/query-view';
import { ChooseFilePage } from './choose-file-page';
import { KindsPage } from './kinds-page';
import { ReviewPage } from './review-page';

export function UploadPages(): ReactNode {
  return (
    <QueryView query={useApiQuery(listUploadKinds, {})}>
      {({ items }) => (
        <Routes>
          {items.map((kind) => (
            <Route key={kind.name} path={kind.name}>
              <Route index element={<ChooseFilePage kind={kind} />} />
              <Route path=":id" element={<ReviewPage kind={kind} />} />
            </Route>
          ))}
          <Route path="*" element={<KindsPage kinds={items} />} />
        </Routes>
      )}
    </QueryView>
  );
}
