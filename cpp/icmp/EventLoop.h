#pragma once

#include <poll.h>

#include <cstdint>
#include <functional>
#include <map>
#include <memory>
#include <mutex>
#include <thread>
#include <utility>
#include <vector>

#include "icmp/FileDescriptor.h"
#include "icmp/Timing.h"

namespace pingtone {

using Task = std::function<void()>;

/** Passes tasks from any thread to an `EventLoop`. Tasks posted after the loop ends never run. */
class TaskQueue {
 public:
  /** Throws `std::system_error` when the process has no free descriptor. */
  TaskQueue();

  void postTask(Task task);
  std::vector<Task> takeTasks();
  /** Readable while tasks are queued. */
  [[nodiscard]] int getDescriptor() const { return pipe_.readEnd.get(); }

 private:
  Pipe pipe_;
  std::mutex mutex_;
  std::vector<Task> tasks_;
};

/**
 * A thread that sleeps until the next task, packet or deadline. Only `postTask`, `getTaskQueue`
 * and the destructor may be called from other threads.
 */
class EventLoop {
 public:
  /** The deadline, and a serial number that orders equal deadlines. */
  using TimerHandle = std::pair<Nanoseconds, uint64_t>;

  /** A timer that is overdue by more than this reveals a process suspension. */
  static constexpr Nanoseconds kSuspensionThreshold = std::chrono::seconds(1);

  /** `onSuspension` runs before the timers that became overdue during the suspension. */
  explicit EventLoop(Task onSuspension);
  /** Runs the tasks that are already queued, then joins the thread. */
  ~EventLoop();

  void postTask(Task task) { taskQueue_->postTask(std::move(task)); }
  [[nodiscard]] std::shared_ptr<TaskQueue> getTaskQueue() const { return taskQueue_; }

  TimerHandle startTimer(Nanoseconds deadline, Task onDeadline);
  void cancelTimer(const TimerHandle& handle) { timers_.erase(handle); }

  /** `onReadable` also runs on an error or hang-up, and must tolerate spurious calls. */
  void watchDescriptor(int descriptor, Task onReadable);
  void unwatchDescriptor(int descriptor) { watchers_.erase(descriptor); }

 private:
  void runLoop();
  void waitForEvents();
  void runDueTimers();
  void runWatchers();
  [[nodiscard]] int getPollTimeoutMs() const;

  Task onSuspension_;
  std::shared_ptr<TaskQueue> taskQueue_ = std::make_shared<TaskQueue>();
  std::map<TimerHandle, Task> timers_;
  std::map<int, Task> watchers_;
  /** The task queue first, then the watched descriptors. */
  std::vector<pollfd> pollEntries_;
  uint64_t nextTimerSerial_ = 0;
  bool isRunning_ = true;
  std::thread thread_;
};

}  // namespace pingtone
