import type { ReactElement } from 'react';
import { createHashRouter, Navigate, Outlet } from 'react-router';
import { useSessionControl } from '../api/SessionProvider';
import { DeleteAccountPage } from '../features/account/DeleteAccountPage';
import { ClassListPage } from '../features/classes/ClassListPage';
import { CodePage } from '../features/classes/CodePage';
import { JoinLinkPage } from '../features/classes/JoinLinkPage';
import { GamePage } from '../features/games/GamePage';
import { HomeworkReportsPage } from '../features/homework/HomeworkReportsPage';
import { QuizResultsPage } from '../features/quizzes/QuizResultsPage';
import { SignInPage } from '../features/session/SignInPage';
import { ClassLayout } from './ClassLayout';
import { ClassTabsPage } from './ClassTabsPage';
import { CrashPage } from './CrashPage';

function SessionGate(): ReactElement {
  return useSessionControl().session ? <Outlet /> : <SignInPage />;
}

/** Routes are URL fragments, so the server needs no fallback page. */
export const router = createHashRouter([
  {
    ErrorBoundary: CrashPage,
    children: [
      { path: 'join/:code', Component: JoinLinkPage },
      { path: 'delete-account', Component: DeleteAccountPage },
      {
        Component: SessionGate,
        children: [
          { index: true, Component: ClassListPage },
          {
            path: 'classes/:classId',
            Component: ClassLayout,
            children: [
              { index: true, path: ':tabName?', Component: ClassTabsPage },
              { path: 'code', Component: CodePage },
              { path: 'play/:itemId', Component: GamePage },
              { path: 'quizzes/:itemId', Component: QuizResultsPage },
              { path: 'homework/:itemId', Component: HomeworkReportsPage },
            ],
          },
        ],
      },
      { path: '*', element: <Navigate to="/" replace /> },
    ],
  },
]);
