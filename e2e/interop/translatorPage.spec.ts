import { launchWebKit } from '../support/browserEngine';
import { describeTranslatorPage } from '../support/describeTranslatorPage';

describeTranslatorPage(launchWebKit);
