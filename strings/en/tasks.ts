export const tasks = {
  title: 'Tasks',
  emptyTitle: 'Nothing in progress',
  emptyMessage: 'Imports and other long jobs appear here while they run.',
  activeCount: { one: '1 in progress', other: '%{count} in progress' },
  active: 'In progress',
  finished: 'Finished',
  clearFinished: 'Clear finished',
  cancel: 'Cancel %{subject}',
  retry: 'Retry %{subject}',
  kinds: {
    import: 'Import',
    delete: 'Delete',
    index: 'Index for search',
  },
  statuses: {
    queued: 'Waiting',
    running: 'Running',
    done: 'Done',
    failed: 'Failed',
    cancelled: 'Cancelled',
  },
};
