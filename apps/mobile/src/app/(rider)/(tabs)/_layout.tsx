export { RiderTabs as default } from '../../../navigation/rider-tabs';
