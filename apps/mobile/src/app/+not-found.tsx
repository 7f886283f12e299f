import { Redirect } from 'expo-router';
import { getHomePath } from '../navigation/navigate';

export default function NotFound() {
  return <Redirect href={getHomePath()} />;
}
