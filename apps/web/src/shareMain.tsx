import { pageData } from './api/pageData';
import { renderPage } from './renderPage';
import { LinkedDrivePage } from './sharing/LinkedDrivePage';

const [, , token = ''] = location.pathname.split('/');

renderPage(<LinkedDrivePage token={token} detail={pageData.linkedDrive} />);
