import { App } from '../../../app/src/App';
import { runInPage } from '../runInPage';

runInPage(App);
