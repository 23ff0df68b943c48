import { launchWebKit } from '../support/browserEngine';
import { describePdfPage } from '../support/describePdfPage';

describePdfPage(launchWebKit);
