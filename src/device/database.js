import { openDatabaseAsync } from 'expo-sqlite';

export function openDatabase() {
  return openDatabaseAsync('wayfork.db');
}
