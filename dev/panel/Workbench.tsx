import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { CustomerPanel } from './CustomerPanel';
import { HandsetPanel } from './HandsetPanel';
import { SystemScreen } from './SystemScreen';
import './workbench.css';

/** The app alone in a phone-sized window, and at phone size beside the panel in a wide one. */
export function Workbench({ children }: { children: ReactNode }) {
  const isWide = useWindowDimensions().width >= 860;
  return (
    <div className={isWide ? 'workbench wide' : 'workbench'}>
      <main className="phone">
        <SystemScreen>{children}</SystemScreen>
      </main>
      {isWide && (
        <aside className="panel" aria-label="Development panel">
          <CustomerPanel />
          <HandsetPanel />
        </aside>
      )}
    </div>
  );
}
