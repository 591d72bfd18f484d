// Runs a script on JavaScriptCore with the app's C++ TurboModules, until the script calls `exit`.
#include <JSCRuntime.h>

#include <condition_variable>
#include <deque>
#include <fstream>
#include <iostream>
#include <mutex>
#include <sstream>

#include "module/PingEngineModule.h"
#include "module/ToneSynthesizerModule.h"

namespace {

namespace jsi = facebook::jsi;
namespace react = facebook::react;

class QueueCallInvoker final : public react::CallInvoker {
 public:
  void invokeAsync(react::CallFunc&& call) noexcept override {
    const std::lock_guard lock(mutex_);
    calls_.push_back(std::move(call));
    condition_.notify_one();
  }

  void invokeSync(react::CallFunc&& /*call*/) override {
    throw std::logic_error("invokeSync is not supported");
  }

  react::CallFunc takeCall() {
    std::unique_lock lock(mutex_);
    if (!condition_.wait_for(lock, std::chrono::seconds(30), [this] { return !calls_.empty(); })) {
      throw std::runtime_error("The script is waiting for a promise that does not settle");
    }
    react::CallFunc call = std::move(calls_.front());
    calls_.pop_front();
    return call;
  }

  void clearCalls() {
    const std::lock_guard lock(mutex_);
    calls_.clear();
  }

 private:
  std::mutex mutex_;
  std::condition_variable condition_;
  std::deque<react::CallFunc> calls_;
};

template <typename Module>
void installModule(jsi::Runtime& runtime, const std::shared_ptr<react::CallInvoker>& invoker) {
  runtime.global().setProperty(
      runtime, std::string(Module::kModuleName).c_str(),
      jsi::Object::createFromHostObject(runtime, std::make_shared<Module>(invoker)));
}

int runScript(const std::string& path) {
  std::ostringstream source;
  source << std::ifstream(path).rdbuf();
  const auto invoker = std::make_shared<QueueCallInvoker>();
  auto runtime = facebook::jsc::makeJSCRuntime();
  std::optional<int> exitCode;

  const auto installFunction = [&](const char* name, auto function) {
    runtime->global().setProperty(*runtime, name,
                                  react::bridging::toJs(*runtime, function, invoker));
  };
  installFunction("printLine", [](const std::string& line) { std::cout << line << '\n'; });
  installFunction("exit", [&exitCode](int code) { exitCode = code; });
  installModule<pingtone::PingEngineModule>(*runtime, invoker);
  installModule<pingtone::ToneSynthesizerModule>(*runtime, invoker);

  runtime->evaluateJavaScript(std::make_shared<jsi::StringBuffer>(source.str()), path);
  while (!exitCode) {
    invoker->takeCall()(*runtime);
  }

  // React Native's order on a reload: the long-lived objects, then the runtime with its modules.
  react::LongLivedObjectCollection::get(*runtime).clear();
  runtime.reset();
  invoker->clearCalls();
  return *exitCode;
}

}  // namespace

int main(int argc, char** argv) {
  if (argc != 2) {
    std::cerr << "Usage: jsi-host SCRIPT\n";
    return 1;
  }
  try {
    return runScript(argv[1]);
  } catch (const std::exception& error) {
    std::cerr << error.what() << '\n';
    return 1;
  }
}
