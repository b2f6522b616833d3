export { EntryScreen as default } from '../features/logbook/entry/entry-screen';
