// Phone browsers show notifications only through a service worker. A tap opens the flight.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(event.notification.data));
});
