import { QueryScreen, useMe } from '@chef-hire/kit/data';
import type { ReactNode } from 'react';
import { ApplicationScreen } from '../application/application-screen';
import { IntroductionScreen } from '../application/introduction-screen';
import { useKitchen } from './kitchen-queries';
import { OverviewScreen } from './overview-screen';

function OwnKitchen(): ReactNode {
  return (
    <QueryScreen query={useKitchen()} title="Kitchen" header="large" width="wide">
      {(kitchen) =>
        kitchen.status === 'admitted' || kitchen.status === 'suspended' ? (
          <OverviewScreen kitchen={kitchen} />
        ) : (
          <ApplicationScreen kitchen={kitchen} />
        )
      }
    </QueryScreen>
  );
}

export function KitchenScreen(): ReactNode {
  const chefId = useMe().data?.roles.chefId;
  return chefId ? <OwnKitchen /> : <IntroductionScreen />;
}
