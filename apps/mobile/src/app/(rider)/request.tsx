export { RouteRequestScreen as default } from '../../features/requests/route-request-screen';
