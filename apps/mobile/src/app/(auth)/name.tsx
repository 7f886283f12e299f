export { NameScreen as default } from '../../features/accounts/name-form';
