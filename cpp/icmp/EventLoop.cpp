#include "icmp/EventLoop.h"

#include <unistd.h>

#include <algorithm>
#include <cerrno>
#include <limits>
#include <system_error>
#include <tuple>

namespace pingtone {

TaskQueue::TaskQueue() {
  auto pipe = createPipe();
  if (!pipe) {
    throw std::system_error(errno, std::generic_category(), "Cannot create the event loop's pipe");
  }
  pipe_ = std::move(*pipe);
}

void TaskQueue::postTask(Task task) {
  bool wasEmpty = false;
  {
    const std::lock_guard lock(mutex_);
    wasEmpty = tasks_.empty();
    tasks_.push_back(std::move(task));
  }
  if (wasEmpty) {
    const char signal = 0;
    std::ignore = write(pipe_.writeEnd.get(), &signal, 1);
  }
}

std::vector<Task> TaskQueue::takeTasks() {
  char signal = 0;
  std::ignore = read(pipe_.readEnd.get(), &signal, 1);
  const std::lock_guard lock(mutex_);
  return std::exchange(tasks_, {});
}

EventLoop::EventLoop(Task onSuspension)
    : onSuspension_(std::move(onSuspension)), thread_([this] { runLoop(); }) {}

EventLoop::~EventLoop() {
  postTask([this] { isRunning_ = false; });
  thread_.join();
}

EventLoop::TimerHandle EventLoop::startTimer(Nanoseconds deadline, Task onDeadline) {
  // A deadline that has already passed must not look like a suspension.
  const TimerHandle handle{std::max(deadline, getMonotonicTime()), nextTimerSerial_++};
  timers_.emplace(handle, std::move(onDeadline));
  return handle;
}

void EventLoop::watchDescriptor(int descriptor, Task onReadable) {
  watchers_[descriptor] = std::move(onReadable);
}

void EventLoop::runLoop() {
  while (isRunning_) {
    waitForEvents();
    // Timers run first, so that a suspension is handled before the next probe is sent.
    runDueTimers();
    runWatchers();
    if (pollEntries_.front().revents != 0) {
      for (const Task& task : taskQueue_->takeTasks()) {
        task();
      }
    }
  }
}

void EventLoop::waitForEvents() {
  pollEntries_.clear();
  pollEntries_.push_back({.fd = taskQueue_->getDescriptor(), .events = POLLIN, .revents = 0});
  for (const auto& watcher : watchers_) {
    pollEntries_.push_back({.fd = watcher.first, .events = POLLIN, .revents = 0});
  }
  // After EINTR no event is set, and the next iteration polls again.
  poll(pollEntries_.data(), static_cast<nfds_t>(pollEntries_.size()), getPollTimeoutMs());
}

int EventLoop::getPollTimeoutMs() const {
  if (timers_.empty()) {
    return -1;
  }
  const Nanoseconds remaining = timers_.begin()->first.first - getMonotonicTime();
  const int64_t remainingMs = std::chrono::ceil<std::chrono::milliseconds>(remaining).count();
  return static_cast<int>(std::clamp<int64_t>(remainingMs, 0, std::numeric_limits<int>::max()));
}

void EventLoop::runDueTimers() {
  const Nanoseconds now = getMonotonicTime();
  if (!timers_.empty() && now - timers_.begin()->first.first > kSuspensionThreshold) {
    onSuspension_();
  }
  while (!timers_.empty() && timers_.begin()->first.first <= now) {
    const Task onDeadline = std::move(timers_.begin()->second);
    timers_.erase(timers_.begin());
    onDeadline();
  }
}

void EventLoop::runWatchers() {
  for (const pollfd& entry : pollEntries_) {
    const auto watcher = watchers_.find(entry.fd);
    if (entry.revents != 0 && watcher != watchers_.end()) {
      // The copy stays valid when the callback unwatches its own descriptor.
      const Task onReadable = watcher->second;
      onReadable();
    }
  }
}

}  // namespace pingtone
