import { lazy, Suspense, type ReactNode } from 'react';
import { Redirect, Route, Router, Switch, type AroundNavHandler } from 'wouter';

import { AccountMenu } from './auth/AccountMenu';
import { CodeFlowPage } from './auth/CodeFlowPage';
import { PASSWORD_RESET_FLOW, SIGN_UP_FLOW } from './auth/codeFlows';
import { getReturnPath, getSignInPath } from './auth/returnPath';
import { SignInPage } from './auth/SignInPage';
import { useSession } from './auth/useSession';
import { DriveSkeleton } from './drives/DriveSkeleton';
import { DrivesPage } from './drives/DrivesPage';
import { Frame } from './layout/Frame';
import { Navigation } from './layout/Navigation';
import { NotFoundPage } from './layout/NotFoundPage';
import { SharedVehiclePage } from './vehicles/SharedVehiclePage';
import { SharedVehiclesPage } from './vehicles/SharedVehiclesPage';
import { VehicleAccessPage } from './vehicles/VehicleAccessPage';
import { VehiclesPage } from './vehicles/VehiclesPage';

const DrivePage = lazy(() => import('./drives/DrivePage'));

/** Back and Forward do not pass through here, so the browser still restores their scroll position. */
const navigateToTop: AroundNavHandler = (navigate, path, options) => {
  navigate(path, options);
  scrollTo(0, 0);
};

function renderDrivePage({ driveId }: { driveId: string }): ReactNode {
  return (
    <Suspense fallback={<DriveSkeleton />}>
      <DrivePage key={driveId} driveId={driveId} />
    </Suspense>
  );
}

function SignedOutRoutes(): ReactNode {
  return (
    <Switch>
      <Route path="/sign-in" component={SignInPage} />
      <Route path="/sign-up">
        <CodeFlowPage key="signUp" flow={SIGN_UP_FLOW} />
      </Route>
      <Route path="/reset-password">
        <CodeFlowPage key="passwordReset" flow={PASSWORD_RESET_FLOW} />
      </Route>
      <Route>{() => <Redirect replace to={getSignInPath(location.pathname + location.search)} />}</Route>
    </Switch>
  );
}

function SignedInRoutes(): ReactNode {
  return (
    <Switch>
      <Route path="/" component={DrivesPage} />
      <Route path="/drives/:driveId">{renderDrivePage}</Route>
      <Route path="/vehicles" component={VehiclesPage} />
      <Route path="/vehicles/:vehicleId">
        {({ vehicleId }) => <VehicleAccessPage vehicleId={vehicleId} />}
      </Route>
      <Route path="/shared" component={SharedVehiclesPage} />
      <Route path="/shared/drives/:driveId">{renderDrivePage}</Route>
      <Route path="/shared/:vehicleId">
        {({ vehicleId }) => <SharedVehiclePage vehicleId={vehicleId} />}
      </Route>
      <Route path={/^\/(sign-in|sign-up|reset-password)\/?$/}>
        {() => <Redirect replace to={getReturnPath(location.search)} />}
      </Route>
      <Route>
        <NotFoundPage
          title="Page not found"
          description="Check the address, or start again from your drives."
        />
      </Route>
    </Switch>
  );
}

export function App(): ReactNode {
  const user = useSession((session) => session.user);
  return (
    <Router aroundNav={navigateToTop}>
      <Frame navigation={user && <Navigation />} accountMenu={user && <AccountMenu user={user} />}>
        {user === null ? <SignedOutRoutes /> : <SignedInRoutes />}
      </Frame>
    </Router>
  );
}
