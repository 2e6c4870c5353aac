import { pageData } from './api/pageData';
import { renderPage } from './renderPage';
import { LinkedDrivePage } from './sharing/LinkedDrivePage';

// The path is /s/:token.
const token = location.pathname.split('/')[2] ?? '';

renderPage(<LinkedDrivePage token={token} detail={pageData.linkedDrive} />);
