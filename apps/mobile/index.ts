import 'expo-router/entry';
// The system runs the background task with no screen, so no route's file is loaded by then.
import './lib/sync/inBackground';
