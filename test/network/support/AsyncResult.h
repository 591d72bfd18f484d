#pragma once

#include <chrono>
#include <functional>
#include <future>
#include <memory>
#include <stdexcept>
#include <thread>

namespace pingtone::test {

/** Long enough that only a defect, not a busy machine, reaches it. */
inline constexpr auto kWaitTimeout = std::chrono::seconds(30);

/** The value that a callback receives on another thread. A second call terminates the test. */
template <typename Value>
class AsyncResult {
 public:
  [[nodiscard]] std::function<void(Value)> getCallback() const {
    return [promise = promise_](Value value) { promise->set_value(std::move(value)); };
  }

  [[nodiscard]] Value waitForValue() const {
    if (future_.wait_for(kWaitTimeout) != std::future_status::ready) {
      throw std::runtime_error("The callback was not called");
    }
    return future_.get();
  }

 private:
  std::shared_ptr<std::promise<Value>> promise_ = std::make_shared<std::promise<Value>>();
  std::shared_future<Value> future_ = promise_->get_future().share();
};

/** Whether `condition` became true within `kWaitTimeout`. */
inline bool waitUntil(const std::function<bool()>& condition) {
  const auto deadline = std::chrono::steady_clock::now() + kWaitTimeout;
  while (!condition()) {
    if (std::chrono::steady_clock::now() > deadline) {
      return false;
    }
    std::this_thread::sleep_for(std::chrono::milliseconds(5));
  }
  return true;
}

}  // namespace pingtone::test
