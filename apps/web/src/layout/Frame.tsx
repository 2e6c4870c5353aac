import type { ReactNode } from 'react';

import { PreferencesMenu } from '../preferences/PreferencesMenu';
import styles from './Frame.module.css';
import { Logo } from './Logo';

interface FrameProps {
  navigation?: ReactNode;
  accountMenu?: ReactNode;
  children: ReactNode;
}

/** The top bar and the main landmark of every page. */
export function Frame({ navigation, accountMenu, children }: FrameProps): ReactNode {
  return (
    <div className={styles.frame}>
      <header className={styles.topBar}>
        <a className={styles.skipLink} href="#content">
          Skip to content
        </a>
        <span className={styles.brand}>
          <Logo size={30} />
          Engine Telemetry
        </span>
        {navigation && (
          <nav className={styles.navigation} aria-label="Main">
            {navigation}
          </nav>
        )}
        <div className={styles.menus}>
          <PreferencesMenu />
          {accountMenu}
        </div>
      </header>
      <main id="content" className={styles.content}>
        {children}
      </main>
      <footer className={styles.footer}>
        Not a certified instrument · Not affiliated with the ECU's maker
      </footer>
    </div>
  );
}
