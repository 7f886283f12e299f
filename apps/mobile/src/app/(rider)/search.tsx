export { RouteSearchScreen as default } from '../../features/routes/route-search-screen';
