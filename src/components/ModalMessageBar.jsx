import { useState } from 'react';
import { useSelector } from 'react-redux';
import MessageBar from './MessageBar';

/** A Modal covers the app's snackbar, so this shows the messages that arrive while one is open. */
export default function ModalMessageBar() {
  const message = useSelector(state => state.messages.current);
  const [initialMessage] = useState(message);
  return message === initialMessage ? null : <MessageBar />;
}
